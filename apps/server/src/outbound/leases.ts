import { randomUUID } from 'node:crypto';
import { and, eq, lte, or } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { leases } from './tables';

/** Work that one instance at a time may do. The lease of an instance that dies runs out. */
export function createLeases({ db, now }: ServerContext) {
  const holder = randomUUID();
  const mine = eq(leases.holder, holder);
  return {
    /** Takes or renews a lease, and tells whether this instance now holds it. */
    async take(name: string, forMs: number) {
      const lease = { name, holder, until: now() + forMs };
      const taken = await db
        .insert(leases)
        .values(lease)
        .onConflictDoUpdate({
          target: leases.name,
          set: lease,
          setWhere: or(mine, lte(leases.until, now())),
        })
        .returning();
      return taken.length > 0;
    },
    async release(name: string) {
      await db.delete(leases).where(and(mine, eq(leases.name, name)));
    },
  };
}
