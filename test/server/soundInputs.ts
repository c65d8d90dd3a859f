import { randomUUID } from 'node:crypto';
import { LOCALE, newCrew, say } from './world';

export const USAGE_BATCH = {
  appVersion: '1.2.0',
  platform: 'ios',
  events: { dayMarked: 3 },
  screens: { Today: 2 },
  crashes: [{ type: 'TypeError', screen: 'Month', frames: [{ name: 'draw', line: 1, column: 5 }] }],
};

/** Gives a well-formed input for any endpoint, aimed at this member, their photo and their comment. */
export async function soundInputs(crew, member) {
  const comment = say(await crew.post(member), 'Mine');
  await member.postComment(comment);
  const particular = {
    signInWithEmail: { code: '000000' },
    startCrew: { crewId: randomUUID() },
    postPhoto: { photoId: randomUUID() },
    postComment: { commentId: randomUUID() },
  };
  const general = () => ({
    ...newCrew(),
    ...crew.tap(member),
    ...comment,
    ...LOCALE,
    ...{ userId: member.id, to: member.id, emoji: '🔥', spans: [{ from: 0, to: null }], cursor: 0 },
    ...{ email: 'walker@example.com', identityToken: 'x', authorizationCode: 'x', code: crew.code },
    ...{ kind: 'photo', targetId: comment.photoId, reason: 'spam', verdict: 'remove', muted: true },
    ...{ registrationId: randomUUID(), platform: 'ios', deviceToken: 'x', sandbox: false },
    ...{ productId: 'pro_yearly', token: 'x', restore: false },
  });
  return (name) => (name === 'sendUsage' ? USAGE_BATCH : { ...general(), ...particular[name] });
}
