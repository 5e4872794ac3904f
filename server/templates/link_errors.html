<p class="notice danger" id="link-error" role="alert" hidden>This link is incomplete. Tap the button in the email, or copy the whole address.</p>
<noscript><p class="notice danger">This page needs JavaScript to read your link.</p></noscript>
