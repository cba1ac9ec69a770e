/** An invitation stays open only while its sender is an admin. */
export const orphanedInvitations = `
update invitations set status = 'withdrawn'
where status = 'open'
  and (org_id, invited_by) not in (select org_id, id from members where active and role = 'admin');
`;
