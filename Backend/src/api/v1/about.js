export default async function aboutRoutes(app) {
  const { system } = app.context.services;

  app.get('/about', { config: { access: 'public' } }, () => system.about());
}
