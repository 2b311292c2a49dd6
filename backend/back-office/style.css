/* The colours are the app's, under the same names. A test keeps the two alike. */
:root {
  color-scheme: light dark;
  --brand: #0057ff;
  --accent: #0057ff;
  --tint: #e5eeff;
  --ground: #ffffff;
  --card: #ffffff;
  --cardEdge: #d9dce1;
  --line: #e4e6ea;
  --field: #eeeeee;
  --text: #000000;
  --hint: #5f6672;
  --danger: #c4162a;
  --dangerFill: #c4162a;
  --paper: #fff6df;
  --ink: #33291a;
  --white: #ffffff;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --accent: #82b1ff;
    --tint: #1b2a4a;
    --ground: #16181d;
    --card: #22252c;
    --cardEdge: #000000;
    --line: #343842;
    --field: #2e323b;
    --text: #ffffff;
    --hint: #a6adba;
    --danger: #ff8f99;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  font:
    16px/1.45 Montserrat,
    sans-serif;
  color: var(--text);
  background: var(--ground);
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.2;
}
h2,
summary {
  font-size: 1.125rem;
  font-weight: 700;
}
a {
  color: var(--accent);
}
ul,
ol {
  padding: 0;
  list-style: none;
}
:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}
time {
  white-space: nowrap;
}
.hint,
dt,
figcaption {
  color: var(--hint);
  font-size: 0.875rem;
}

header,
header nav,
header form {
  display: flex;
  flex-flow: row wrap;
  align-items: center;
  gap: 0 20px;
}
header {
  min-height: 56px;
  padding: 6px max(16px, 50% - 544px);
  color: var(--white);
  background: var(--brand);
}
header form {
  margin-left: auto;
  font-size: 0.875rem;
}
@media (max-width: 899px) {
  header nav {
    order: 1;
    width: 100%;
    column-gap: 16px;
  }
  .account {
    display: none;
  }
}
header a,
.plain {
  padding: 11px 0;
  border: 0;
  font: inherit;
  color: inherit;
  background: none;
  text-decoration: none;
  cursor: pointer;
}
header [aria-current],
header a:hover,
.plain {
  text-decoration: underline 2px;
  text-underline-offset: 6px;
}
header :focus-visible {
  outline-color: var(--white);
}
.wordmark {
  font-size: 1.125rem;
  font-weight: 700;
}

main,
main form,
.card,
.columns > div {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
main {
  max-width: 1120px;
  margin: auto;
  padding: 28px 16px 48px;
}
main.narrow {
  max-width: 440px;
}
.columns,
.pair {
  display: grid;
  gap: 16px;
  align-items: start;
  grid-template-columns: minmax(0, 1fr);
}
@media (min-width: 900px) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 380px;
  }
  .pair {
    grid-template-columns: repeat(auto-fit, minmax(240px, 1fr));
    align-items: stretch;
  }
}

.card {
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--cardEdge);
  border-bottom-width: 3px;
  border-radius: 10px;
  background: var(--card);
}
details.card {
  display: block;
}
details form {
  margin-top: 12px;
}
summary {
  padding: 9px 0;
  cursor: pointer;
}
.notice {
  padding: 12px;
  border-radius: 10px;
  background: var(--tint);
}
.problem {
  margin-top: 6px;
  color: var(--danger);
  font-weight: 700;
}
.badge {
  padding: 2px 10px;
  border-radius: 12px;
  font-size: 0.8125rem;
  font-weight: 700;
  color: var(--text);
  background: var(--field);
}
.badge.urgent {
  color: var(--white);
  background: var(--dangerFill);
}
.lead {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}
.lead .button {
  flex: none;
}
.pager {
  display: flex;
  gap: 24px;
}
.pager a {
  padding: 11px 0;
}
dl {
  display: grid;
  grid-template-columns: fit-content(40%) minmax(0, 1fr);
  gap: 6px 16px;
  align-items: baseline;
}
dl:empty,
ul:empty,
.pictures:empty {
  display: none;
}

.summary,
.cases a,
.lines li {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 2px 12px;
}
.cases a {
  padding: 12px 0;
  color: inherit;
  text-decoration: none;
}
.cases a:hover strong {
  color: var(--accent);
  text-decoration: underline;
}
.lines li {
  padding: 8px 0;
}
.cases li + li,
.lines li + li {
  border-top: 1px solid var(--line);
}
@media (min-width: 900px) {
  main > .card .cases .hint,
  main > .card .lines .hint {
    margin-left: auto;
  }
}

/* Members' words keep their line breaks, and can't spill over or reorder what is around them. */
.words,
dd {
  white-space: pre-wrap;
  unicode-bidi: plaintext;
  overflow: hidden;
}
.paper,
.bubble {
  padding: 10px 14px;
  border-radius: 10px;
}
.paper {
  color: var(--ink);
  background: var(--paper);
}
.bubble {
  background: var(--field);
}
.messages,
.messages li {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.messages li {
  gap: 2px;
  max-width: 80%;
  align-items: start;
}
.messages .other {
  align-self: end;
  align-items: end;
}
.other .bubble {
  background: var(--tint);
}
.pictures {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 12px;
  max-width: 680px;
}
.pictures img {
  display: block;
  width: 100%;
  margin-bottom: 4px;
  border-radius: 10px;
}

.field {
  display: grid;
  gap: 6px;
  font-size: 0.875rem;
  font-weight: 700;
}
.field input,
.field textarea {
  width: 100%;
  min-height: 50px;
  padding: 12px;
  border: 2px solid var(--field);
  border-radius: 10px;
  font:
    1rem Montserrat,
    sans-serif;
  color: inherit;
  background: var(--field);
  resize: vertical;
}
.field :focus-visible {
  outline-offset: -2px;
}
.field [aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
div + .hint {
  margin-top: 6px;
}
.choice {
  display: grid;
  grid-template-columns: 20px 1fr;
  gap: 0 12px;
  padding: 6px 0;
  cursor: pointer;
}
.choice input {
  grid-row: span 2;
  width: 20px;
  height: 20px;
  margin-top: 2px;
  accent-color: var(--brand);
}
.button {
  display: grid;
  place-items: center;
  min-height: 50px;
  padding: 0 24px;
  border: 2px solid transparent;
  border-radius: 25px;
  font: inherit;
  font-weight: 700;
  color: var(--white);
  background: var(--brand);
  text-decoration: none;
  cursor: pointer;
}
.button.danger {
  background: var(--dangerFill);
}
.button.outline {
  border-color: var(--accent);
  color: var(--accent);
  background: none;
}
.button:active {
  opacity: 0.7;
}
