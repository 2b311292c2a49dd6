/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { PATHS } from '../paths';
import { Layout } from './layout';

export function ProblemPage({ title, message }: { title: string; message: string }): VNode {
  return (
    <Layout title={title} narrow>
      <p>{message}</p>
      <a class="button" href={PATHS.queue}>
        Go to the queue
      </a>
    </Layout>
  );
}
