import { expect, it, onTestFinished, vi } from 'vitest';
import { newPasswordSchema } from './account.ts';

it('refuses an overlong password without normalising it', () => {
  const normalize = vi.spyOn(String.prototype, 'normalize');
  onTestFinished(() => normalize.mockRestore());
  const { error } = newPasswordSchema.safeParse('\u0301\u0316'.repeat(1000));
  expect(error.issues.map(({ message }) => message)).toEqual(['Use at most 200 characters']);
  expect(normalize).not.toHaveBeenCalled();
});
