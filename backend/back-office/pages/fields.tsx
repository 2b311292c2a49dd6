/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';

/** Who is looking at a page, and the token that their forms must send back. */
export interface Viewer {
  /** Empty until they have signed in. */
  email: string;
  csrf: string;
}

/** A form that was refused: what was typed in it, and what to fix. */
export interface Draft {
  values: Record<string, string>;
  field?: string;
  message: string;
}

interface FormProps {
  action: string;
  viewer: Viewer;
  children: ComponentChildren;
}

export function Form({ action, viewer, children }: FormProps): VNode {
  return (
    <form method="post" action={action}>
      <input type="hidden" name="csrf" value={viewer.csrf} />
      {children}
    </form>
  );
}

export function Problem({ draft, field }: { draft?: Draft; field: string }): VNode | null {
  if (draft?.field !== field) return null;
  return (
    <p class="problem" role="alert" id={`${field}-problem`}>
      {draft.message}
    </p>
  );
}

interface FieldProps {
  name: string;
  label: string;
  draft?: Draft;
  initial?: string;
  type?: 'text' | 'email' | 'date' | 'multiline';
  autocomplete?: 'off' | 'email' | 'one-time-code';
}

export function Field(props: FieldProps): VNode {
  const { name, label, draft, initial, type = 'text', autocomplete = 'off' } = props;
  const atFault = draft?.field === name;
  const control = {
    name,
    autocomplete,
    value: draft?.values[name] ?? initial,
    autofocus: atFault,
    'aria-invalid': atFault,
    'aria-describedby': atFault ? `${name}-problem` : undefined,
  };
  return (
    <div>
      <label class="field">
        {label}
        {type === 'multiline' ? (
          <textarea {...control} rows={3} />
        ) : (
          <input
            {...control}
            type={type}
            inputMode={autocomplete === 'one-time-code' ? 'numeric' : undefined}
            required
          />
        )}
      </label>
      <Problem draft={draft} field={name} />
    </div>
  );
}

interface BoxProps {
  name: string;
  label: string;
  draft?: Draft;
  children: ComponentChildren;
}

export function Box({ name, label, draft, children }: BoxProps): VNode {
  return (
    <label class="choice">
      <input type="checkbox" name={name} checked={Boolean(draft?.values[name])} />
      <strong>{label}</strong> <span class="hint">{children}</span>
    </label>
  );
}
