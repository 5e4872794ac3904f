@font-face {
    font-family: Barlow;
    src: url('/assets/Barlow-Regular.ttf');
    font-display: swap;
}
@font-face {
    font-family: Barlow;
    font-weight: 600;
    src: url('/assets/Barlow-SemiBold.ttf');
    font-display: swap;
}
@font-face {
    font-family: Grenze;
    font-weight: 600;
    src: url('/assets/Grenze-SemiBold.ttf');
    font-display: swap;
}

/* The app's theme tokens. */
:root {
    --background: #131110;
    --surface: #1f1c19;
    --surface-raised: #2d2824;
    --border: #39332d;
    --border-strong: #807566;
    --text-primary: #f4ecdd;
    --text-secondary: #bdb2a0;
    --text-tertiary: #9f9584;
    --accent: #e4b865;
    --accent-subtle: #352a18;
    --action-fill: #e4b865;
    --on-action-fill: #1c1407;
    --danger: #f78e82;
    --danger-subtle: #3a1d1a;
    --danger-fill: #b02e26;
    --on-danger-fill: #fff6e3;
    --heading-font: Grenze, Georgia, serif;
    --content-width: 36rem;
}

@media (prefers-color-scheme: light) {
    :root {
        --background: #f2ebdc;
        --surface: #fdfaf3;
        --surface-raised: #eae1cd;
        --border: #ddd2ba;
        --border-strong: #867963;
        --text-primary: #221b14;
        --text-secondary: #554a3c;
        --text-tertiary: #6a5e4d;
        --accent: #80510a;
        --accent-subtle: #f3e2b9;
        --action-fill: #2a2018;
        --on-action-fill: #f3d594;
        --danger: #a9271e;
        --danger-subtle: #f8ddd5;
    }
}
