export async function createVisitor(api) {
  const { body } = await api.createVisitor().expect(200);
  return body;
}

export async function createUser(api, credentials) {
  const { body } = await api.register(credentials).expect(201);
  return body;
}

export async function createProUser(api, credentials) {
  const session = await createUser(api, credentials);
  await api.setEntitlement(session.user.id).expect(204);
  return session;
}

export function parseSignInEmail({ text }) {
  return { code: text.match(/code is (\d+)/)[1], token: text.match(/#token=(\S+)/)[1] };
}

export async function receiveEmailLink({ api, inbox }) {
  await api.sendEmailLink().expect(202);
  return parseSignInEmail(inbox.at(-1));
}

export async function signInByEmail({ api, inbox }) {
  const { token } = await receiveEmailLink({ api, inbox });
  const { body } = await api.verifyToken(token).expect(200);
  return body;
}
