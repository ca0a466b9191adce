/** Creates a scheduled job for `owner` that starts now, unless `fields` says otherwise. */
export async function createOwnJob(owner, fields = {}) {
  const slot = { assigneeId: await owner.getMemberId(), start: new Date().toISOString(), confirmOverlap: true };
  return owner.createJob({ ...slot, ...fields });
}
