/* Pages of text, and their forms. */
@import './base.css';

.document {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  gap: 24px;
  max-width: 44rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 12px 20px 24px;
  overflow-wrap: break-word;
}

.document > :is(header, footer),
.links {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 24px;
}

.document > header {
  justify-content: space-between;
}

.document > footer {
  padding-top: 8px;
  border-top: 1px solid var(--border);
}

/* Links that stand alone are as tall as a thumb. */
:is(header, footer, .links, .card) > a {
  padding: 12px 0;
  font-size: 0.9375rem;
  font-weight: 500;
  text-decoration: none;
}

main > * + * {
  margin: 12px 0 0;
}

main > h1 {
  font-size: clamp(1.75rem, 5vw, 2.25rem);
}

main > h2 {
  margin-top: 36px;
  font-size: 1.25rem;
}

.summary {
  font-size: 1.125rem;
}

ul {
  padding-left: 1.25em;
}

li + li {
  margin-top: 6px;
}

.card,
.warning {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  margin-top: 16px;
  padding: 16px;
  border-radius: 20px;
  background: var(--surface);
  font-style: normal;
}

address.card,
.warning {
  padding-bottom: 4px;
}

.warning {
  background: var(--warning-tint);
}

dl.card {
  padding-block: 0;
}

dl > div {
  display: grid;
  gap: 2px 24px;
  padding: 14px 0;
}

dl > div + div {
  border-top: 1px solid var(--border);
}

dt,
strong,
label {
  font-weight: 600;
}

dd {
  color: var(--text-secondary);
}

@media (min-width: 40rem) {
  dl > div {
    grid-template-columns: 12rem 1fr;
  }
}

form.card {
  gap: 8px;
}

form > input {
  min-height: 52px;
  padding: 0 14px;
  border: 1px solid var(--outline);
  border-radius: 14px;
  background: var(--background);
  color: inherit;
  font: inherit;
}

form > a {
  text-align: center;
}

form > .button {
  margin-top: 8px;
}

.checkbox {
  display: flex;
  gap: 12px;
  padding-top: 8px;
  font-weight: 400;
}

.checkbox input {
  flex: none;
  width: 24px;
  height: 24px;
  margin: 0;
  accent-color: var(--record-fill);
}

.failure {
  color: var(--danger-text);
  font-weight: 500;
}

.failure:empty {
  display: none;
}

.button.danger {
  background: var(--record-fill);
}
