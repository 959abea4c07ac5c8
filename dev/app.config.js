const { name, slug, scheme, version, orientation, userInterfaceStyle, extra } =
  require("../app.json").expo;

// Icons, permissions and plugins affect only native builds, which use the root project.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  extra,
  platforms: ["ios", "android", "web"],
};
