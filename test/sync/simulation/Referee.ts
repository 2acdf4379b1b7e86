import assert from 'node:assert/strict';
import { pathOf } from '@dewprint/core/records';
import type { Write } from '@dewprint/core/sync';

const pathOfWrite = ({ kind, key }: Write) => pathOf(kind, key);
const idOf = (write: Write) => JSON.stringify([pathOfWrite(write), write.origin, write.updatedAt]);

/**
 * Works out what the account must hold from the promises alone, as if each write had arrived
 * exactly once. It shares no code with the merge rules.
 */
export class Referee {
  private readonly arrived = new Set<string>();
  private readonly lastMade = new Map<string, Write>();
  private readonly predecessors = new Map<string, Write | undefined>();
  private readonly expected = new Map<string, { time: number; fields: Write['fields'] }>();
  private readonly editsOfDeleted = new Set<string>();

  noteMade(phone: number, write: Write) {
    const place = `${phone} ${pathOfWrite(write)}`;
    this.predecessors.set(idOf(write), this.lastMade.get(place));
    this.lastMade.set(place, write);
  }

  noteArrived(write: Write, now: number) {
    if (this.arrived.has(idOf(write))) return;
    // What the same phone wrote there earlier is replaced, even if it has yet to arrive.
    for (let made = write; made; made = this.predecessors.get(idOf(made))) {
      this.arrived.add(idOf(made));
    }

    const time = Math.min(Date.parse(write.updatedAt), now);
    const held = this.expected.get(pathOfWrite(write));
    if (held && time <= held.time) return;
    if (held?.fields === null && ['steps', 'journal', 'scans'].includes(write.kind)) {
      if (write.fields && write.kind !== 'scans') this.editsOfDeleted.add(idOf(write));
      return;
    }
    const fields = write.fields && { ...held?.fields, ...write.fields };
    this.expected.set(pathOfWrite(write), { time, fields });
  }

  /** An edit that came after a deletion is the only write refused, and its phone must show it. */
  checkRefusals(refused: Write[]) {
    const due = [...this.lastMade.values()].map(idOf).filter((id) => this.editsOfDeleted.has(id));
    assert.deepEqual(refused.map(idOf).sort(), due.sort());
  }

  checkContents(contents: Record<string, Record<string, unknown>>) {
    for (const write of this.lastMade.values()) {
      assert.ok(this.arrived.has(idOf(write)), `${idOf(write)} never reached the server`);
    }
    const isLive = (scanId: string) => pathOf('scans', scanId) in contents;
    for (const [path, { fields }] of this.expected) {
      const held = contents[path];
      assert.equal(Boolean(held), Boolean(fields), `${path} is ${held ? 'back' : 'lost'}`);
      if (!fields) continue;

      const { scanId, scanIds, formerProducts, ...plain } = fields;
      assert.deepEqual(held, { ...held, ...plain }, `${path} does not hold its last write`);
      if (scanId) assert.equal(held.scanId, isLive(scanId) ? scanId : null);
      if (!scanIds) continue;
      assert.deepEqual(held.scanIds, scanIds.filter(isLive));
      assert.ok(scanIds.every(isLive) || held.formerProducts.length, `${path} lost a name`);
    }
  }
}
