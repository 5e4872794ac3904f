* {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
}

[hidden] {
    display: none !important;
}

:focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
}

body {
    display: flex;
    flex-direction: column;
    min-height: 100dvh;
    background: var(--background);
    color: var(--text-secondary);
    font:
        1rem/1.4 Barlow,
        system-ui,
        sans-serif;
    overflow-wrap: anywhere;
}

main {
    flex: 1;
    width: 100%;
    max-width: var(--content-width);
    margin-inline: auto;
    padding-inline: 16px;
}

h1,
h2,
h3,
strong {
    color: var(--text-primary);
    font-weight: 600;
}

h1 {
    font: 600 1.875rem/1.15 var(--heading-font);
    font-variant-numeric: lining-nums;
}

h2 {
    display: flex;
    flex: 1;
    align-items: center;
    gap: 10px;
    font: 600 1.3125rem/1.15 var(--heading-font);
    font-variant-numeric: lining-nums;
}

h2::before,
.divider::before {
    content: '';
    flex: none;
    width: 7px;
    height: 7px;
    margin-inline: 2px;
    background: var(--accent);
    rotate: 45deg;
}

h2::after {
    content: '';
    flex: 1;
    border-top: 1px solid var(--border);
}

a {
    color: var(--accent);
}

.brand {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 8px;
    padding: 16px;
    color: var(--text-primary);
    font: 600 1.3125rem/1 var(--heading-font);
}

.brand img {
    border-radius: 6px;
}

.hint {
    color: var(--text-tertiary);
    font-size: 0.8125rem;
    text-align: center;
}

.dialog {
    display: flex;
    flex-direction: column;
    justify-content: center;
    gap: 12px;
    max-width: 24rem;
    text-align: center;
    text-wrap: balance;
}

.emblem {
    align-self: center;
    width: 208px;
    margin-bottom: 4px;
    fill: none;
    stroke: var(--accent);
}

.emblem.danger {
    --accent: var(--danger);
    --accent-subtle: var(--danger-subtle);
    width: 136px;
}

.emblem .diamond {
    fill: var(--background);
    stroke-opacity: 0.7;
}

.emblem .shield {
    fill: var(--accent-subtle);
    stroke-width: 1.5;
}

.emblem use {
    stroke-width: 1.75;
    stroke-linecap: round;
    stroke-linejoin: round;
}

form {
    display: grid;
    gap: 6px;
    text-align: start;
}

label {
    margin-top: 8px;
    font-size: 0.875rem;
    font-weight: 600;
}

input {
    width: 100%;
    min-height: 48px;
    padding-inline: 12px;
    border: 1px solid var(--border-strong);
    border-radius: 8px;
    background: var(--surface);
    color: var(--text-primary);
    font: inherit;
}

input:focus-visible {
    outline-offset: -1px;
}

input[aria-invalid] {
    border-color: var(--danger);
}

.field-error {
    color: var(--danger);
    font-size: 0.875rem;
}

.button {
    display: grid;
    place-items: center;
    min-height: 48px;
    margin-top: 8px;
    padding: 8px 16px;
    border: 0;
    background: var(--action-fill);
    color: var(--on-action-fill);
    font: inherit;
    font-weight: 600;
    text-decoration: none;
    cursor: pointer;
    clip-path: polygon(
        8px 0,
        calc(100% - 8px) 0,
        100% 8px,
        100% calc(100% - 8px),
        calc(100% - 8px) 100%,
        8px 100%,
        0 calc(100% - 8px),
        0 8px
    );
}

.button.danger {
    background: var(--danger-fill);
    color: var(--on-danger-fill);
}

.button:active {
    opacity: 0.7;
}

.button:focus-visible {
    outline-color: currentcolor;
    outline-offset: -7px;
}

.notice {
    margin-top: 8px;
    padding: 12px;
    border-radius: 12px;
    background: var(--surface-raised);
    font-size: 0.875rem;
    text-align: start;
    text-wrap: wrap;
}

.notice.danger {
    background: var(--danger-subtle);
    color: var(--text-primary);
}

.prose h1 {
    margin-top: 8px;
    font-size: 2.5rem;
}

.prose h2 {
    margin-top: 28px;
}

.prose p,
.prose li {
    margin-top: 8px;
}

.prose ul {
    padding-inline-start: 20px;
}

.prose ::marker {
    color: var(--accent);
}

footer {
    max-width: 22rem;
    margin-inline: auto;
    padding: 32px 16px 8px;
    color: var(--text-tertiary);
    font-size: 0.8125rem;
    text-align: center;
}

footer a {
    display: inline-grid;
    place-items: center;
    min-height: 44px;
    padding-inline: 8px;
    color: inherit;
}

.divider {
    display: flex;
    justify-content: center;
    width: 120px;
    margin: 0 auto 12px;
    background: linear-gradient(to right, var(--border) 40%, transparent 0 60%, var(--border) 0) center / 100% 1px
        no-repeat;
}
