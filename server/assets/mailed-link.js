// A mailed link carries its token in the URL's fragment, which only a script can read.

const TOKEN_PATTERN = /^#([0-9a-f]{64})\b/;

function applyToken() {
    const token = TOKEN_PATTERN.exec(location.hash)?.[1];
    const action = document.getElementById('link-action');
    action.hidden = !token;
    document.getElementById('link-error').hidden = Boolean(token);
    if (!token) {
        return;
    }
    if (action instanceof HTMLFormElement) {
        action.elements.token.value = token;
    } else {
        action.href = action.dataset.appLinkBase + token;
    }
}

applyToken();
addEventListener('hashchange', applyToken);
