/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { HELP_LINES } from '@bottle/protocol/content';
import type { VNode } from 'preact';
import { isDistress } from '../../cases/cases';
import { MOST_MESSAGES, textsOf } from '../../cases/texts';
import type { CaseDetails } from '../case-details';
import {
  FINDINGS,
  PICTURES,
  REPORT_REASONS,
  restsOnEstimate,
  RULES,
  shortId,
  WEAK_ESTIMATE,
} from '../words';
import { Lines } from './conversation';
import { Card, Facts, Pager, Time } from './parts';
import { TrustChanges } from './records';

/** What a case holds, the same on its page and in its case file. */
export function Evidence({ details, lines }: { details: CaseDetails; lines: VNode }): VNode {
  const { found, reports, reporters, identity, pictures, messages, rejected, trustChanges } =
    details;
  const { finding, estimatedAge } = found.evidence;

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
      <Texts details={details} />
      {trustChanges && <TrustChanges changes={trustChanges} />}
      {(finding ?? estimatedAge) && (
        <Card title="What the check found">
          {finding && <p>{FINDINGS[finding]}</p>}
          <Facts rows={{ 'Estimated age': estimatedAge }} />
          {restsOnEstimate(found) && <p class="notice">{WEAK_ESTIMATE}</p>}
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
      {details.flagged.map((lines) => (
        <Card title="The conversation up to then">
          <ol class="messages">
            <Lines found={found} messages={lines} rejected={[]} after={-1} upTo={Infinity} />
          </ol>
        </Card>
      ))}
    </>
  );
}

function Texts({ details: { found, flagged } }: { details: CaseDetails }): VNode {
  const { kind, evidence } = found;
  const texts = textsOf(evidence);
  const inContext = flagged
    .flat()
    .filter((line) => line.flagged)
    .map(({ text }) => text);
  const isFull = texts.filter(({ source }) => source === 'message').length >= MOST_MESSAGES;
  return (
    <>
      {isDistress(found) && (
        <p class="notice">
          The app has shown them where to get help: {HELP_LINES.CH} in Switzerland, {HELP_LINES.FR}{' '}
          in France. If a life is in danger now, call 144 in Switzerland or 15 in France. Their
          address is on their page.
        </p>
      )}
      {kind === 'report' && evidence.rule && (
        <p class="notice">The content check flagged this too: {RULES[evidence.rule]}.</p>
      )}
      {isFull && <p class="notice">Only the first {MOST_MESSAGES} flagged messages are kept.</p>}
      {texts
        .filter(({ source, text = '' }) => source !== 'message' || !inContext.includes(text))
        .map(({ source, text }) =>
          text ? (
            <Card title={`The ${source}`}>
              <p class="words paper">{text}</p>
              {kind === 'rejection' && <p class="hint">No other member saw it.</p>}
            </Card>
          ) : (
            <p class="notice">The {source} went with its author’s account, before the report.</p>
          ),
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
