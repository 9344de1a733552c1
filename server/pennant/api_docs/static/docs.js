// Shorter than the access token's 15 minutes.
const REFRESH_DELAY_MS = 10 * 60 * 1000;
const LEADING_TAGS = ['Sign-in', 'Board: Club', 'Board'];

let refreshTimer;

const spec = await (await fetch('/openapi.json')).json();
const operations = Object.values(spec.paths).flatMap(Object.values);
operations
  .flatMap(operation => Object.entries(operation.requestBody?.content ?? {}))
  .forEach(([mediaType, body]) =>
    replaceGeneratedExamples(mediaType, body.schema),
  );

const ui = SwaggerUIBundle({
  spec,
  dom_id: '#swagger-ui',
  deepLinking: true,
  tryItOutEnabled: true,
  defaultModelsExpandDepth: -1,
  // Highlighting the result of a large import would freeze the page.
  syntaxHighlight: false,
  tagsSorter: (left, right) =>
    getTagRank(left) - getTagRank(right) || left.localeCompare(right),
  responseInterceptor: response => {
    if (response.ok && response.body?.access_token) {
      applySession(response.body);
      fillInClubId(response.body);
    }
    return response;
  },
});

/** Swagger UI would prefill these fields with random text, made-up ids and `true`. */
function replaceGeneratedExamples(mediaType, schema) {
  const emptyValue = mediaType === 'application/json' ? null : '';
  const model = spec.components.schemas[schema.$ref?.split('/').pop()];
  const fields = Object.values(model?.properties ?? {}).filter(
    field => !field.examples && field.default === undefined,
  );
  for (const field of fields) {
    if (field.anyOf?.some(option => option.type === 'null')) {
      field.examples = [emptyValue];
    } else if (field.pattern) {
      field.examples = [field.title];
    }
  }
}

function getTagRank(tag) {
  const index = LEADING_TAGS.findIndex(prefix => tag.startsWith(prefix));
  return index === -1 ? LEADING_TAGS.length : index;
}

function applySession(session) {
  ui.preauthorizeApiKey('HTTPBearer', session.access_token);
  clearTimeout(refreshTimer);
  refreshTimer = setTimeout(() => refreshSession(session), REFRESH_DELAY_MS);
}

async function refreshSession(session) {
  const response = await fetch('/auth/refresh', {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({refresh_token: session.refresh_token}),
  });
  if (response.ok) {
    applySession(await response.json());
  }
}

/** An admin of several clubs enters the id, so that no change reaches the wrong club. */
async function fillInClubId(session) {
  const response = await fetch('/me/admin-clubs', {
    headers: {Authorization: `Bearer ${session.access_token}`},
  });
  const {items: clubs} = await response.json();
  if (clubs.length !== 1) {
    return;
  }
  operations
    .flatMap(operation => operation.parameters ?? [])
    .filter(parameter => parameter.name === 'club_id')
    .forEach(parameter => {
      parameter.example = clubs[0].id;
      parameter.description = clubs[0].name;
    });
  ui.specActions.updateSpec(JSON.stringify(spec));
}
