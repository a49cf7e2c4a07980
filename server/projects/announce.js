/** Tells the project's members, once `tx` commits, to read its details, plans, members and emails again. */
export const announceProject = (tx, projectId = tx.project.id) =>
  tx.afterCommit(({ live }) => live.projectUpdated(projectId));
