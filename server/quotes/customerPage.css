/* The app's colours (LOOK.md), in the reader's own typeface so that nothing else is fetched. */
:root {
  --page: #f7f9fc;
  --card: #fff;
  --text: #10375c;
  --muted: #52627a;
  --border: #e2e8f0;
  --outline: #8494ab;
  --band: #ecf6ff;
  --mint: #f0faf4;
  --success: #166534;
  --danger: #b91c1c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b1623;
    --card: #152436;
    --text: #eaf1f9;
    --muted: #a5b5ca;
    --border: #293d55;
    --outline: #64799a;
    --band: #17314d;
    --mint: #122e27;
    --success: #86efac;
    --danger: #fca5a5;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  background: #10375c;
  color: #fff;
  border-radius: 0 0 18px 18px;
}
header div,
main {
  max-width: 680px;
  margin: auto;
  padding: 16px;
}
header div {
  padding-block: 22px;
}
main,
.card,
form {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
h1 {
  font-size: 1.375rem;
}
h2 {
  font-size: 1.125rem;
}
h3,
.dates dt {
  font-size: 0.8125rem;
  font-weight: 600;
  color: var(--muted);
}
p {
  white-space: pre-line;
}
a {
  color: inherit;
}
.muted {
  color: var(--muted);
  font-size: 0.875rem;
}
.fault {
  color: var(--danger);
}
.card {
  padding: 16px;
  border-radius: 12px;
  background: var(--card);
  box-shadow: 0 2px 8px #10375c14;
}
.outcome {
  gap: 2px;
  border-left: 4px solid #f2a154;
}
.accepted {
  background: var(--mint);
  border-color: var(--success);
}
.accepted h2 {
  color: var(--success);
}
.job {
  padding-bottom: 12px;
  border-bottom: 2px solid #f2a154;
}
.dates {
  display: flex;
  gap: 12px;
}
.dates div {
  flex: 1;
}
.dates dd,
.sums dd,
label {
  font-weight: 600;
}
ul {
  list-style: none;
  border: 1px solid var(--border);
  border-radius: 10px;
}
li {
  padding: 10px 12px;
}
li + li {
  border-top: 1px solid var(--border);
}
.pair {
  display: flex;
  justify-content: space-between;
  align-items: baseline;
  gap: 12px;
}
.pair > :last-child {
  white-space: nowrap;
}
.sums {
  display: grid;
  gap: 4px;
  padding: 12px;
  border-radius: 10px;
  background: var(--band);
}
.total {
  font-size: 1.25rem;
  font-weight: 700;
}
.total dd {
  font-weight: inherit;
}
input,
textarea,
button,
.button {
  min-height: 48px;
  padding: 11px 14px;
  border: 1px solid var(--outline);
  border-radius: 10px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
label {
  margin-bottom: -8px;
  font-size: 0.875rem;
}
button,
.button,
summary {
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.main {
  border-color: #f2a154;
  background: #f2a154;
  color: #10375c;
}
:is(button, .button, summary):active {
  opacity: 0.7;
}
summary {
  padding: 11px;
  color: var(--muted);
}
footer {
  padding: 8px 0 24px;
  text-align: center;
}
footer a {
  display: inline-block;
  padding: 11px;
  font-weight: 600;
}
