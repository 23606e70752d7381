const TOKEN_PATTERN = /^#token=([\w-]{43})$/;

const token = location.hash.match(TOKEN_PATTERN)?.[1];
if (token) {
  const link = document.getElementById('open-app');
  link.href = `evenpace://auth/verify?token=${token}`;
  link.hidden = false;
} else {
  document.getElementById('incomplete-link').hidden = false;
}
