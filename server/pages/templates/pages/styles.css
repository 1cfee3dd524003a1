:root {
    color-scheme: light dark;
    --background: #faf6f0;
    --surface: #ffffff;
    --text: #1f2a2e;
    --secondary-text: #5a6669;
    --primary: #0f5c5a;
    --accent: #a44a1b;
    --error: #bb2626;
}

@media (prefers-color-scheme: dark) {
    :root {
        --background: #121a1b;
        --surface: #1c2728;
        --text: #eef2f1;
        --secondary-text: #a9b6b5;
        --primary: #7fd1c8;
        --accent: #f0a36b;
        --error: #fa9e9e;
    }
}

* {
    box-sizing: border-box;
}

body {
    max-width: 40rem;
    margin: 0 auto;
    padding: 1.25rem 1rem;
    background: var(--background);
    color: var(--text);
    font-family: Nunito, ui-rounded, system-ui, sans-serif;
    line-height: 1.5;
    overflow-wrap: anywhere;
}

header {
    display: flex;
    align-items: center;
    gap: 0.625rem;
    margin-bottom: 1.25rem;
    color: var(--primary);
    font-size: 1.375rem;
    font-weight: 800;
}

header svg {
    width: 2.5rem;
    height: 2.5rem;
}

main {
    padding: 1.5rem 1.25rem;
    border-radius: 1.25rem;
    background: var(--surface);
}

main > :last-child {
    margin-bottom: 0;
}

footer {
    margin-top: 0.75rem;
    color: var(--secondary-text);
    font-size: 0.875rem;
    text-align: center;
}

footer a {
    display: inline-block;
    padding: 0.875rem 0.5rem;
}

h1 {
    margin: 0 0 0.75rem;
    font-size: 1.5rem;
    line-height: 1.25;
}

h2 {
    margin: 1.75rem 0 0.5rem;
    color: var(--primary);
    font-size: 1.1875rem;
}

p,
dl,
dd {
    margin: 0 0 1rem;
}

dt,
label {
    font-weight: 700;
}

a {
    color: var(--primary);
}

:focus-visible {
    outline: 3px solid var(--primary);
    outline-offset: 2px;
}

.note,
.alert {
    padding: 0.75rem 1rem;
    border-radius: 0.75rem;
    background: var(--background);
}

.note strong {
    color: var(--accent);
}

.alert,
.error {
    color: var(--error);
    font-weight: 700;
}

.field {
    margin-bottom: 1rem;
}

.field p {
    margin: 0.25rem 0 0;
    font-size: 0.875rem;
}

.hint {
    color: var(--secondary-text);
}

.field > input {
    width: 100%;
    min-height: 3rem;
    margin-top: 0.25rem;
    padding: 0 0.75rem;
    border: 1px solid var(--secondary-text);
    border-radius: 0.75rem;
    background: var(--surface);
    color: inherit;
    font: inherit;
}

.field > input[aria-invalid] {
    border: 2px solid var(--error);
}

.checkbox {
    display: flex;
    align-items: center;
    gap: 0.75rem;
    min-height: 3rem;
    font-weight: 400;
}

.checkbox input {
    flex: none;
    width: 1.5rem;
    height: 1.5rem;
    margin: 0;
    accent-color: var(--primary);
}

.button {
    display: block;
    width: 100%;
    padding: 0.75rem 1.5rem;
    border: 0;
    border-radius: 1.5rem;
    background: var(--primary);
    color: var(--surface);
    font: inherit;
    font-weight: 700;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
}

.button:active {
    opacity: 0.8;
}

.button.destructive {
    background: var(--error);
}
