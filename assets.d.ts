// Metro resolves an imported asset to its module id.
declare module "*.content" {
  const moduleId: number;
  export default moduleId;
}

declare module "*.otf" {
  const moduleId: number;
  export default moduleId;
}
