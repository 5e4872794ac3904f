ul {
    list-style: none;
}

.banner {
    position: relative;
    color: #fff6e3;
    clip-path: polygon(0 0, 100% 0, 100% calc(100% - 14px), 50% 100%, 0 calc(100% - 14px));
    print-color-adjust: exact;
}

.banner svg {
    position: absolute;
    width: 100%;
    height: 100%;
}

/* The brass line that follows the banner's lower edge. */
.banner::after {
    content: '';
    position: absolute;
    inset: auto 0 4px;
    height: 15px;
    background: #ebcb8b;
    opacity: 0.8;
    clip-path: polygon(0 0, 50% 14px, 100% 0, 100% 1px, 50% 15px, 0 1px);
}

.banner-content {
    position: relative;
    padding: 28px max(16px, 50% - var(--content-width) / 2 + 16px) 36px;
    background: linear-gradient(rgb(0 0 0 / 50%), transparent);
}

.banner h1 {
    color: inherit;
    font-size: 2.25rem;
    line-height: 1.1;
}

.points {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    margin-block: 4px 12px;
}

.points strong {
    font: 600 2.5rem/1.3 var(--heading-font);
    font-variant-numeric: lining-nums;
}

.over-limit {
    --accent: var(--danger);
}

.over-limit .badge {
    background: var(--danger-subtle);
    color: var(--danger);
}

progress {
    width: 100%;
    height: 6px;
    overflow: hidden;
    border: 0;
    border-radius: 3px;
    background: var(--border);
    appearance: none;
}

progress::-webkit-progress-bar {
    background: var(--border);
}

progress::-webkit-progress-value {
    background: var(--accent);
}

progress::-moz-progress-bar {
    background: var(--accent);
}

.badges {
    display: flex;
    flex-wrap: wrap;
    gap: 4px;
    margin-top: 4px;
}

.badge {
    padding: 3px 7px;
    border-radius: 4px;
    background: var(--surface-raised);
    font-size: 0.8125rem;
    font-weight: 600;
    line-height: 1.3;
}

.badge.highlighted {
    background: var(--accent-subtle);
    color: var(--accent);
}

.card {
    margin-top: 10px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--surface);
}

.card > * {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
    padding: 10px 12px;
}

.card > * + * {
    border-top: 1px solid var(--border);
}

dt {
    flex: none;
    max-width: 50%;
    color: var(--text-tertiary);
    font-size: 0.6875rem;
    font-weight: 600;
    letter-spacing: 1px;
    text-transform: uppercase;
}

dd {
    color: var(--text-primary);
    font-size: 0.875rem;
    font-weight: 600;
    text-align: end;
}

section {
    break-inside: avoid;
}

section header {
    display: flex;
    align-items: center;
    gap: 10px;
    margin-top: 22px;
    font-size: 0.8125rem;
}

.unit {
    min-height: 48px;
}

.unit h3 {
    font-size: 1rem;
    line-height: 1.25;
}

.unit > strong {
    flex: none;
    font-variant-numeric: tabular-nums;
}

.regiment .unit:first-child h3 {
    font: 600 1.3125rem/1.15 var(--heading-font);
    font-variant-numeric: lining-nums;
}

main .brand {
    padding: 32px 0 6px;
}
