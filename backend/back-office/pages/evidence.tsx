/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { VNode } from 'preact';
import type { CaseDetails } from '../case-details';
import { FINDINGS, PICTURES, REPORT_REASONS, shortId } from '../words';
import { Card, Facts, Pager, Time } from './parts';
import { TrustChanges } from './records';

/** What a case holds, the same on its page and in its case file. */
export function Evidence({ details, lines }: { details: CaseDetails; lines: VNode }): VNode {
  const { found, reports, reporters, identity, pictures, messages, rejected, trustChanges } =
    details;
  const { text, source, finding, estimatedAge } = found.evidence;

  return (
    <>
      {reports.map((report) => (
        <Card title={`Report: ${REPORT_REASONS[report.reason]}`}>
          <p class="hint">
            Reporter {shortId(reporters.get(report.reporter_id)?.id ?? report.reporter_id)} ·{' '}
            <Time at={report.created_at} />
          </p>
          {report.text && <p class="words">{report.text}</p>}
        </Card>
      ))}
      {text === '' && (
        <p class="notice">The {source} went with its author’s account, before the report.</p>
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
      {messages.items.length + rejected.length > 0 && (
        <Card title={found.kind === 'report' ? 'The conversation' : 'The conversation up to then'}>
          <ol class="messages">{lines}</ol>
          <Pager of={messages} labels={['Later messages', 'Earlier messages']} />
        </Card>
      )}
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
