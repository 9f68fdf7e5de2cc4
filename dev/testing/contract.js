import { readFileSync } from 'node:fs';
import path from 'node:path';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';

const contract = parse(readFileSync(path.join(__dirname, '../../server/openapi.yaml'), 'utf8'));

// Strict mode rejects OpenAPI's own keywords, such as `components` and `x-go-type`.
const ajv = addFormats(new Ajv({ allErrors: true, strict: false }));

function findSuccessResponse(route) {
  const [method, routePath] = route.split(' ');
  const operation = contract.paths[routePath]?.[method.toLowerCase()];
  if (!operation) {
    throw new Error(`openapi.yaml has no operation for route=${route}`);
  }
  const status = Object.keys(operation.responses).find((code) => code.startsWith('2'));
  const response = operation.responses[status];
  return response.$ref ? contract.components.responses[path.basename(response.$ref)] : response;
}

/** Lists how a fake handler's `result` differs from the success response of `route`. */
export function listContractViolations(route, result) {
  const { content = {} } = findSuccessResponse(route);
  const schema = content['application/json']?.schema;
  if (schema) {
    const validate = ajv.compile({ allOf: [schema], components: contract.components });
    return validate(result)
      ? []
      : validate.errors.map((error) => `${error.instancePath} ${error.message}`);
  }
  if (Object.keys(content).length > 0) {
    return result instanceof Response ? [] : ['must be a Response'];
  }
  const isEmpty = result instanceof Response ? result.body === null : result === undefined;
  return isEmpty ? [] : ['must have no body'];
}
