import { writeFile } from 'node:fs/promises';
import type { Verdict } from '@crews/contract';
import type { Db } from '../db/connection';
import { lockCrew } from '../db/locks';
import { readPhotoFile, type Keeping } from '../features/photos/files';
import { settle, type Reported } from '../features/safety/verdicts';

/** So that what someone typed cannot pass for a line of ours. */
const quoted = (text: string | null) => JSON.stringify(text);

export async function listReports({ db }: Keeping): Promise<string[]> {
  const reports = await db
    .selectFrom('reports as r')
    .innerJoin('users as u', 'u.id', 'r.accusedId')
    .leftJoin('crews', 'crews.id', 'r.crewId')
    .leftJoin('photos as p', 'p.id', 'r.targetId')
    .leftJoin('comments as c', 'c.id', 'r.targetId')
    .select(['r.id', 'r.at', 'r.kind', 'r.reason', 'r.state', 'r.accusedId', 'u.name', 'u.email'])
    .select(['crews.name as crewName', 'crews.adminId', 'p.id as photoId', 'c.text'])
    .where((eb) => eb.or({ 'r.state': 'open', 'r.escalated': true }))
    .orderBy('r.id')
    .execute();
  return reports.flatMap(({ id, at, kind, reason, state, accusedId, ...about }) => {
    const crew = about.crewName === null ? 'a crew that has ended' : quoted(about.crewName);
    const notes = [
      `${quoted(about.name)} ${quoted(about.email)} ${accusedId}`,
      kind === 'comment' && about.text !== null && `wrote ${quoted(about.text)}`,
      kind !== 'member' && (about.photoId ?? about.text) === null && `The ${kind} is gone.`,
      state === 'open' && accusedId === about.adminId && "ABOUT THE CREW'S ADMIN",
      state !== 'open' && `ABOUT THE CREW'S ADMIN, who ${state} it`,
    ];
    return [
      `${id}  ${new Date(at).toISOString()}  ${kind} reported for ${reason} in ${crew}`,
      ...notes.filter(Boolean).map((note) => `    ${note}`),
    ];
  });
}

function readReport(db: Db, id: number): Promise<Reported> {
  return db
    .selectFrom('reports')
    .select(['crewId', 'kind', 'targetId'])
    .where('id', '=', id)
    .where((eb) => eb.or({ state: 'open', escalated: true }))
    .executeTakeFirstOrThrow(() => new Error('No report with that number waits for a decision.'));
}

export async function saveReportedPhoto(keeping: Keeping, id: number, file: string) {
  const { crewId, kind, targetId } = await readReport(keeping.db, id);
  if (kind !== 'photo') throw new Error(`That report is of a ${kind}.`);
  const jpeg = await readPhotoFile(keeping, { crewId, photoId: targetId }, 'full');
  await writeFile(file, jpeg, { flag: 'wx', mode: 0o600 });
  return [`Saved as ${file}.`];
}

export async function settleReport({ db, clock }: Keeping, id: number, verdict: Verdict) {
  const reported = await readReport(db, id);
  await db.transaction().execute(async (tx) => {
    await lockCrew(tx, reported.crewId);
    await settle(tx, reported, { verdict, by: 'operator' }, clock.now());
  });
  return ['Settled.'];
}
