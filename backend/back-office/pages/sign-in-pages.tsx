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
}

export function AddressPage({ viewer, draft }: SignInProps): VNode {
  return (
    <Layout title="Sign in" narrow>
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
