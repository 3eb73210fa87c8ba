import { aliasSchema, suggestAlias } from './profile-fields';

it.each(['صابر', '静かな杉', '🌙'.repeat(20), 'e\u0301'.repeat(20)])('accepts the alias %s', (alias) => {
  expect(aliasSchema.safeParse(alias).success).toBe(true);
});

it.each(['ab', ' ab  ', '🌙🌙', 'a'.repeat(21)])('refuses the alias %j', (alias) => {
  expect(aliasSchema.safeParse(alias).success).toBe(false);
});

it.each([0, 0.5, 0.999])('suggests a valid two-word alias for the random value %d', (random) => {
  expect(aliasSchema.parse(suggestAlias(() => random))).toMatch(/^([A-Z][a-z]+){2}$/);
});
