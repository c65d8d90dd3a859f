import { z } from 'zod';
import { api } from './api';
import { action, done, errorsOf, jpegSchema, type Endpoint } from './endpoint';
import { ERROR_STATUS, refusalSchema } from './errors';
import { accountSchema, proSchema } from './features/account';
import { nudgeSchema, reactionSchema } from './features/cheers';
import {
  crewHabitDraftSchema,
  crewHabitSchema,
  crewSchema,
  membershipSchema,
} from './features/crews';
import { crewDaySchema } from './features/marks';
import { commentsSchema, photoReactionSchema, photoSchema } from './features/photos';
import { signedInSchema } from './features/signIn';

const SHARED = {
  Account: accountSchema,
  Action: action,
  Comments: commentsSchema,
  Crew: crewSchema,
  CrewDay: crewDaySchema,
  CrewHabit: crewHabitSchema,
  CrewHabitDraft: crewHabitDraftSchema,
  Done: done,
  Membership: membershipSchema,
  Nudge: nudgeSchema,
  Photo: photoSchema,
  PhotoReaction: photoReactionSchema,
  Pro: proSchema,
  Reaction: reactionSchema,
  Refusal: refusalSchema,
  SignedIn: signedInSchema,
};

/** A codec's input is its form on the wire, in replies as in requests. */
const ON_THE_WIRE = { io: 'input' } as const;

const uri = (id: string) => `#/components/schemas/${id}`;

/** Inside an OpenAPI file, a schema takes its dialect and address from the file. */
function embedded({ $schema, $id, ...schema }: z.core.JSONSchema.BaseSchema) {
  return schema;
}

export function openApiDocument() {
  const named = z.registry<{ id: string }>();
  for (const [id, schema] of Object.entries(SHARED)) named.add(schema, { id });

  function content(schema: z.ZodType, ownName: string) {
    if (schema === jpegSchema) return { 'image/jpeg': {} };
    const id = named.get(schema)?.id ?? ownName;
    named.add(schema, { id });
    return { 'application/json': { schema: { $ref: uri(id) } } };
  }

  function operation(name: string, endpoint: Endpoint) {
    const { summary, access, params, reply } = endpoint;
    const body = endpoint.takesJpeg ? jpegSchema : endpoint.body;
    const codes = errorsOf(endpoint);
    const refusals = codes.map((code) => {
      const alike = codes.filter((other) => ERROR_STATUS[other] === ERROR_STATUS[code]);
      const refusal = { $ref: '#/components/responses/Refusal', description: alike.join(', ') };
      return [ERROR_STATUS[code], refusal] as const;
    });
    return {
      operationId: name,
      summary,
      description: `Access: ${access}.`,
      security: access === 'public' ? [] : [{ session: [] }],
      parameters: Object.entries<z.ZodType>(params?.shape ?? {}).map(([param, schema]) => ({
        name: param,
        in: 'path',
        required: true,
        schema: embedded(z.toJSONSchema(schema, ON_THE_WIRE)),
      })),
      requestBody: body && { required: true, content: content(body, `${name}Body`) },
      responses: {
        200: { description: 'Done', content: content(reply, `${name}Reply`) },
        ...Object.fromEntries(refusals),
      },
    };
  }

  const paths: Record<string, object> = {};
  for (const [name, endpoint] of Object.entries(api)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: operation(name, endpoint) };
  }
  const schemas = Object.entries(z.toJSONSchema(named, { ...ON_THE_WIRE, uri }).schemas);
  return {
    openapi: '3.1.0',
    info: { title: 'Habit Tracker Crews', version: '1' },
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      responses: {
        Refusal: { description: 'Refused', content: content(refusalSchema, 'Refusal') },
      },
      schemas: Object.fromEntries(schemas.map(([id, schema]) => [id, embedded(schema)])),
    },
  };
}
