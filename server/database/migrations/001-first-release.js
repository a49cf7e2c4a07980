// Only types that SQLite and PostgreSQL read back alike: times are ISO text, flags are 0 or 1, and JSON is text.
import { sql } from 'kysely';

const required = (column) => column.notNull();
const key = (column) => column.notNull().primaryKey();
const counter = (column) => column.notNull().defaultTo(0);
const partOf = (table) => (column) => column.notNull().references(`${table}.id`).onDelete('cascade');
const person = (column) => column.notNull().references('users.id');

const text = (modify) => ['text', modify];
const integer = (modify) => ['integer', modify];
const real = (modify) => ['double precision', modify];

const TABLES = {
  users: {
    id: text(key),
    email: text((column) => column.notNull().unique()),
    displayName: text(required),
    pushToken: text(),
    notifications: text(required),
    createdAt: text(required),
    firstSignInAt: text(),
  },
  sessions: {
    tokenHash: text(key),
    userId: text(partOf('users')),
    mode: text(required),
    expiresAt: text(required),
  },
  signInCodes: {
    email: text(key),
    salt: text(required),
    hash: text(required),
    tries: integer(counter),
    expiresAt: text(required),
  },
  quotas: { key: text(key), used: integer(counter), expiresAt: text(required) },
  idempotencyKeys: { key: text(key), projectId: text(), answer: text(), expiresAt: text(required) },
  projects: {
    id: text(key),
    name: text(required),
    description: text(),
    ownerId: text(person),
    activePlanId: text(),
    archived: integer(counter),
    createdAt: text(required),
    seq: integer(counter),
    lastTicketNumber: integer(counter),
    openTickets: integer(counter),
  },
  memberships: {
    id: text(key),
    projectId: text(partOf('projects')),
    userId: text(person),
    role: text(required),
    invitedEmail: text(required),
    status: text(required),
  },
  // Every key in the file store. One that no project holds is removed from the store after `heldUntil`.
  files: {
    key: text(key),
    projectId: text((column) => column.references('projects.id').onDelete('set null')),
    heldUntil: text(required),
  },
  plans: {
    id: text(key),
    projectId: text(partOf('projects')),
    name: text(required),
    swLat: real(required),
    swLng: real(required),
    neLat: real(required),
    neLng: real(required),
    opacity: real(required),
    width: integer(required),
    height: integer(required),
    imageKey: text(required),
    overlayKey: text(required),
    thumbnailKey: text(required),
    uploadedBy: text(person),
    createdAt: text(required),
  },
  // `document` is the whole ticket as the API gives it. The other columns repeat what queries select by.
  tickets: {
    id: text(key),
    projectId: text(partOf('projects')),
    number: integer(required),
    seq: integer(required),
    creatorId: text(required),
    assigneeId: text(),
    status: text(required),
    private: integer(required),
    document: text(required),
  },
  ticketEvents: {
    id: text(key),
    ticketId: text(partOf('tickets')),
    version: integer(required),
    actorId: text(required),
    action: text(required),
    fromStatus: text(required),
    toStatus: text(required),
    assigneeId: text(),
    round: integer(required),
    note: text(),
    changedFields: text(required),
    at: text(required),
  },
  comments: {
    id: text(key),
    ticketId: text(partOf('tickets')),
    seq: integer(required),
    authorId: text(person),
    text: text(required),
    at: text(required),
  },
  photos: {
    id: text(key),
    ticketId: text(partOf('tickets')),
    seq: integer(required),
    kind: text(required),
    round: integer(required),
    takenAt: text(),
    lat: real(),
    lng: real(),
    width: integer(required),
    height: integer(required),
    imageKey: text(required),
    thumbnailKey: text(required),
    uploadedBy: text(person),
    uploadedAt: text(required),
  },
  alerts: {
    id: text(key),
    userId: text(required),
    projectId: text(required),
    ticketId: text(partOf('tickets')),
    ticketVersion: integer(required),
    kind: text(required),
    actorName: text(required),
    projectName: text(required),
    ticketNumber: integer(required),
    title: text(required),
    priority: text(required),
    note: text(),
    at: text(required),
    mailId: text(),
    emailedAt: text(),
    deliveredAt: text(),
    seenAt: text(),
  },
  outgoingMails: {
    id: text(key),
    kind: text(required),
    userId: text(person),
    details: text(required),
    attempts: integer(counter),
    dueAt: text(required),
    expiresAt: text(required),
  },
  emails: {
    id: text(key),
    projectId: text(partOf('projects')),
    seq: integer(required),
    subject: text(required),
    sender: text(required),
    senderName: text(),
    sentAt: text(),
    datedAt: text(required),
    messageId: text(),
    fingerprint: text(required),
    truncated: integer(counter),
    importedBy: text(person),
    importedAt: text(required),
    body: text(required),
    searchText: text(required),
  },
  deletedEmails: { id: text(key), projectId: text(partOf('projects')), seq: integer(required) },
  assistantMessages: {
    id: text(key),
    projectId: text(partOf('projects')),
    userId: text(person),
    role: text(required),
    text: text(required),
    sourceTicketIds: text(required),
    sourceEmailIds: text(required),
    citations: text(required),
    usedEmailIds: text(required),
    answeredBy: text(),
    modelProblem: text(),
    withdrawn: integer(counter),
    memo: text(required),
    at: text(required),
  },
};

const INDEXES = [
  { table: 'memberships', columns: ['projectId', 'userId'], unique: true },
  { table: 'memberships', columns: ['userId'] },
  { table: 'files', columns: ['projectId'] },
  { table: 'plans', columns: ['projectId'] },
  { table: 'tickets', columns: ['projectId', 'number'], unique: true },
  { table: 'tickets', columns: ['projectId', 'seq'] },
  { table: 'ticketEvents', columns: ['ticketId', 'version'], unique: true },
  { table: 'comments', columns: ['ticketId'] },
  { table: 'photos', columns: ['ticketId'] },
  { table: 'alerts', columns: ['userId', 'id'] },
  { table: 'alerts', columns: ['ticketId'] },
  { table: 'alerts', columns: ['mailId', 'at'], whileNull: 'deliveredAt' },
  { table: 'alerts', columns: ['userId'], whileNull: 'deliveredAt' },
  { table: 'emails', columns: ['projectId', 'seq'] },
  { table: 'emails', columns: ['projectId', 'datedAt', 'id'] },
  { table: 'emails', columns: ['projectId', 'fingerprint'] },
  { table: 'deletedEmails', columns: ['projectId', 'seq'] },
  { table: 'assistantMessages', columns: ['projectId', 'userId', 'id'] },
];

/** Parents come before the tables that refer to them. */
export const TABLE_NAMES = Object.keys(TABLES);

export async function up(db) {
  for (const [name, columns] of Object.entries(TABLES)) {
    let table = db.schema.createTable(name);
    for (const [column, [type, modify]] of Object.entries(columns)) table = table.addColumn(column, type, modify);
    await table.execute();
  }
  for (const { table, columns, unique, whileNull } of INDEXES) {
    let index = db.schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns);
    if (unique) index = index.unique();
    if (whileNull) index = index.where(sql.ref(whileNull), 'is', null);
    await index.execute();
  }
}
