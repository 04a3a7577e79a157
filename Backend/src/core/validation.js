import { badInput } from './errors.js';

/** Returns `{value}`, or `{error}` with a refusal that names the first fault. */
export function validate(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return { value: data };
  const [{ code, path, message }] = error.issues;
  // Our own rules speak in whole sentences. Zod's need to be told which field they mean.
  return {
    error: badInput(code === 'custom' ? message : `${path.join('.') || 'body'}: ${message}`),
  };
}
