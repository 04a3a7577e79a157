export default async function healthRoutes(app) {
  const { system } = app.context.services;

  app.get('/health', { config: { access: 'public' } }, () => system.health());
}
