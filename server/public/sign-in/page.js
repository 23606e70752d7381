const TOKEN_PATTERN = /^#token=([\w-]{43})$/;

function renderAppLink() {
  const token = location.hash.match(TOKEN_PATTERN)?.[1];
  const link = document.getElementById('open-app');
  if (token) link.href = `evenpace://auth/verify?token=${token}`;
  link.hidden = !token;
  document.getElementById('incomplete-link').hidden = Boolean(token);
}

renderAppLink();
// A newer link opened in the same tab differs only in its fragment, so the page does not reload.
addEventListener('hashchange', renderAppLink);
