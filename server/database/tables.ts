import type { Kysely } from 'kysely';

import type { Entity } from '@domain/entities';

/** Milliseconds since 1970. */
type Instant = number;

export type UserRow = {
  id: string;
  email: string;
  display_name: string;
  /** Null for an account made by platform sign-in. */
  password_hash: string | null;
  partner_id: string | null;
  /** When a link with a partner was last made or ended. */
  linked_at: Instant | null;
  /** The account subscribes until then. */
  subscription_expires_at: Instant | null;
  /** The last position given out in this account's feed of changes. */
  seq: number;
  /** What its records count for against their quota. */
  record_bytes: number;
  created_at: Instant;
};

export type RecordRow = {
  entity: Entity;
  id: string;
  owner_id: string;
  /** The partner, while they may see the record. */
  guest_id: string | null;
  seq: number;
  updated_at: string;
  /** The record as JSON, ready to send. Null for a tombstone. */
  body: string | null;
  /** JSON: what the server remembers about the record's past. */
  history: string | null;
  /** A cost's event. */
  event_id: string | null;
  /** The path of the record's photo, as JSON. */
  image_key: string | null;
  /** Where a device files the record. Null leaves that to the device. */
  shelf: string | null;
};

export type Tables = {
  settings: { name: string; value: string };
  users: UserRow;
  identities: { platform: string; subject: string; user_id: string };
  sessions: {
    id: string;
    user_id: string;
    token_hash: string;
    previous_hash: string | null;
    expires_at: Instant;
  };
  invites: {
    code: string;
    from_user_id: string;
    expires_at: Instant;
    used_by: string | null;
  };
  records: RecordRow;
  /** Records that a partner could once see, so that their phones let go of them. */
  withdrawals: {
    user_id: string;
    entity: Entity;
    id: string;
    seq: number;
    updated_at: string;
  };
  media: {
    path: string;
    owner_id: string;
    content_type: string;
    bytes: Buffer;
    created_at: Instant;
  };
  /** Images that no record holds, and when that was first seen. */
  loose_media: { path: string; since: Instant };
  /** Hashes of deleted accounts' ids and refresh tokens. They name no one. */
  orphan_tokens: { token_hash: string; expires_at: Instant };
  catalogue: { code: string; name: string; brand: string; category: string };
  counters: { key: string; uses: number; expires_at: Instant };
};

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
