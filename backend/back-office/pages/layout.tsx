/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { ComponentChildren, VNode } from 'preact';
import { PATHS } from '../paths';
import { Form, type Viewer } from './fields';

interface LayoutProps {
  title: string;
  viewer?: Viewer;
  /** The path of the section that the page belongs to. */
  section?: string;
  narrow?: boolean;
  children: ComponentChildren;
}

const SECTIONS = [
  ['Queue', PATHS.queue],
  ['Escalated', PATHS.escalated],
  ['Members', PATHS.members],
  ['Log', PATHS.log],
];

export function Layout({ title, viewer, section, narrow, children }: LayoutProps): VNode {
  return (
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{`${title} · Bottle moderation`}</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href={PATHS.style} />
      </head>
      <body>
        <header>
          <span class="wordmark">Bottle moderation</span>
          {viewer && (
            <>
              <nav aria-label="Sections">
                {SECTIONS.map(([name, path]) => (
                  <a href={path} aria-current={path === section ? 'page' : undefined}>
                    {name}
                  </a>
                ))}
              </nav>
              <Form action={PATHS.signOut} viewer={viewer}>
                <span class="account">{viewer.email}</span>
                <button class="plain">Sign out</button>
              </Form>
            </>
          )}
        </header>
        <main class={narrow ? 'narrow' : undefined}>
          <h1>{title}</h1>
          {children}
        </main>
      </body>
    </html>
  );
}
