// The manifest that the dev server sends. The native build comes from ../app.config.ts.
module.exports = {
  name: "Dear Later",
  slug: "dear-later",
  scheme: "dearlater",
  userInterfaceStyle: "automatic",
  platforms: ["ios", "android", "web"],
  web: { bundler: "metro", output: "single" },
  extra: { hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_API_KEY) },
};
