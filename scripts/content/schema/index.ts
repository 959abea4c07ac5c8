export * from "./facts";
export * from "./fields";
export * from "./help";
export * from "./lines";
export * from "./places";
export * from "./routes";
