:root {
  color-scheme: light dark;
  --page: #f9fafb;
  --card: #ffffff;
  --line: #d1d5db;
  --title: #1f2937;
  --secondary: #6b7280;
  --action: #2563eb;
  --good: #047857;
  --good-surface: #d1fae5;
  --danger: #b91c1c;
  --danger-surface: #fee2e2;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #111827;
    --card: #1f2937;
    --line: #6b7280;
    --title: #ffffff;
    --secondary: #9ca3af;
    --action: #60a5fa;
    --good: #34d399;
    --good-surface: #064e3b4d;
    --danger: #f87171;
    --danger-surface: #7f1d1d4d;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden],
p:empty,
ul:empty,
div:empty {
  display: none !important;
}
body {
  padding: 32px 16px;
  background: var(--page);
  color: var(--title);
  font-family: -apple-system, 'Segoe UI', Roboto, system-ui, sans-serif;
  line-height: 1.5;
  overflow-wrap: anywhere;
}
:focus-visible {
  outline: 2px solid var(--action);
  outline-offset: 1px;
}
a {
  color: var(--action);
}
main,
#mail-view,
#replies {
  display: grid;
  gap: 16px;
}
main {
  max-width: 720px;
  margin: 0 auto;
}
header,
footer {
  padding: 16px 0 8px;
  text-align: center;
}
h1 {
  font-size: 24px;
}
h2 {
  font-size: 18px;
}
label {
  font-size: 14px;
  font-weight: 500;
}
.secondary {
  color: var(--secondary);
  font-size: 14px;
  white-space: pre-line;
}
.message {
  white-space: pre-wrap;
}
#recipients {
  padding-bottom: 12px;
  border-bottom: 1px solid var(--line);
}
.card {
  display: grid;
  gap: 12px;
  padding: 20px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 2px 4px #0000001a;
}
.narrow {
  width: 100%;
  max-width: 400px;
  margin: 0 auto;
}
.notice {
  padding: 12px;
  border-radius: 12px;
  background: var(--danger-surface);
  color: var(--danger);
  font-size: 14px;
}
.notice.success {
  background: var(--good-surface);
  color: var(--good);
}
input,
textarea {
  width: 100%;
  min-height: 48px;
  padding: 10px 12px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: transparent;
  color: inherit;
  font: inherit;
}
textarea {
  resize: vertical;
}
iframe {
  width: 100%;
  border: 0;
  border-radius: 12px;
  background: #ffffff;
}
@media (prefers-color-scheme: dark) {
  iframe {
    padding: 0 8px;
  }
}
button {
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: #2563eb;
  color: #ffffff;
  font-family: inherit;
  font-size: 14px;
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.6;
}
button.text,
button.outline {
  background: transparent;
  color: var(--action);
}
button.outline {
  border: 1px solid var(--line);
}
.input-row,
.button-row {
  display: flex;
  gap: 8px;
}
.button-row {
  flex-wrap: wrap;
}
.button-row > * {
  flex: 1;
}
.files {
  display: grid;
  gap: 8px;
  padding: 0;
}
.files li {
  display: flex;
  align-items: center;
  gap: 8px;
  padding-left: 12px;
  font-size: 14px;
  border: 1px solid var(--line);
  border-radius: 12px;
}
.files li > :first-child {
  flex: 1;
  padding: 8px 0;
}
