/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { SIGN_IN_CODE } from '@bottle/protocol/limits';
import type { VNode } from 'preact';
import { PATHS } from '../paths';
import { Field, Form, type Draft, type Viewer } from './fields';
import { Layout } from './layout';

interface SignInProps {
  viewer: Viewer;
  draft?: Draft;
  /** A decision was sent after the session had ended. */
  unsaved?: boolean;
}

export function AddressPage({ viewer, draft, unsaved }: SignInProps): VNode {
  return (
    <Layout title="Sign in" narrow>
      {unsaved && (
        <p class="problem" role="alert">
          Your session had ended, so nothing was saved. Sign in, and you’ll be back on that page to
          decide again.
        </p>
      )}
      <Form action={PATHS.signIn} viewer={viewer}>
        <Field
          name="email"
          label="E-mail address"
          type="email"
          autocomplete="email"
          draft={draft}
        />
        <button class="button">Send a code</button>
      </Form>
    </Layout>
  );
}

export function CodePage({ viewer, draft }: SignInProps): VNode {
  return (
    <Layout title="Enter your code" narrow>
      <p>
        If that is a moderator’s address, a code is on its way. It lasts {SIGN_IN_CODE.minutes}{' '}
        minutes.
      </p>
      <Form action={PATHS.code} viewer={viewer}>
        <Field name="code" label="Code" autocomplete="one-time-code" draft={draft} />
        <button class="button">Sign in</button>
      </Form>
      <a href={PATHS.signIn}>Ask for another code</a>
    </Layout>
  );
}
