/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { CaseDetails } from '../case-details';
import { FINDINGS, PICTURES } from '../words';
import { Card, Facts, Pager, Time } from './parts';
import { TrustChanges } from './records';

/** What a case holds, the same on its page and in its case file. */
export function Evidence({ details }: { details: CaseDetails }): VNode {
  const { found, report, identity, pictures, messages, trustChanges } = details;
  const { text, source, finding, estimatedAge } = found.evidence;

  return (
    <>
      {report && (
        <Card title="What the reporter wrote">
          {report.text ? <p class="words">{report.text}</p> : <p class="hint">Nothing.</p>}
        </Card>
      )}
      {text && (
        <Card title={`The ${source}`}>
          <p class="words paper">{text}</p>
          {found.kind === 'rejection' && <p class="hint">No other member saw it.</p>}
        </Card>
      )}
      {trustChanges && <TrustChanges changes={trustChanges} />}
      {finding && (
        <Card title="What the check found">
          <p>{FINDINGS[finding]}</p>
          <Facts rows={{ 'Estimated age': estimatedAge }} />
          <div class="pictures">
            {pictures.map(({ jpeg, label }) => (
              <Picture jpeg={jpeg} caption={PICTURES[label]} />
            ))}
          </div>
          {pictures.length === 0 && <p class="hint">The pictures went with the decision.</p>}
          {found.kind === 'photo' && pictures.length === 1 && (
            <p class="hint">
              There is nothing to compare it with: the member has no photo yet, and the frames of
              their face check are deleted.
            </p>
          )}
        </Card>
      )}
      {identity?.first_name && (
        <Card title="The member’s profile">
          <div class="pictures">
            {identity.photo && <Picture jpeg={identity.photo} caption="Profile photo" />}
          </div>
          <Facts
            rows={{
              'First name': identity.first_name,
              Bio: identity.bio,
              Links: identity.social_links?.join('\n'),
            }}
          />
        </Card>
      )}
      {messages.items.length > 0 && <Conversation details={details} />}
    </>
  );
}

/** Inline, so that a face has no address of its own that could be opened unlogged. */
function Picture({ jpeg, caption }: { jpeg: Buffer; caption: string }): VNode {
  return (
    <figure>
      <img src={`data:image/jpeg;base64,${jpeg.toString('base64')}`} alt={caption} />
      <figcaption aria-hidden>{caption}</figcaption>
    </figure>
  );
}

function Conversation({ details: { found, messages } }: { details: CaseDetails }): VNode {
  const isReport = found.kind === 'report';
  const other = isReport ? 'Reporter' : 'Partner';
  return (
    <Card title={isReport ? 'The conversation' : 'The conversation up to then'}>
      <ol class="messages">
        {messages.items.map(({ seq, by_subject, text, created_at }) => (
          <li class={by_subject ? 'subject' : 'other'}>
            <span class="hint">
              {by_subject ? 'Member' : other}
              {seq === 0 && '’s bottle'} · <Time at={created_at} />
            </span>
            <p class={seq === 0 ? 'words paper' : 'words bubble'}>{text}</p>
          </li>
        ))}
      </ol>
      <Pager of={messages} labels={['Later messages', 'Earlier messages']} />
    </Card>
  );
}
