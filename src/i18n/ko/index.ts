import { common } from "./common";
import { content } from "./content";
import { destinations } from "./destinations";
import { guides } from "./guides";
import { home } from "./home";
import { journey } from "./journey";
import { lodging } from "./lodging";
import { map } from "./map";
import { phrases } from "./phrases";
import { recovery } from "./recovery";
import { routes } from "./routes";
import { settings } from "./settings";
import { shell } from "./shell";

export const ko = {
  common,
  content,
  destinations,
  guides,
  home,
  journey,
  lodging,
  map,
  phrases,
  recovery,
  routes,
  settings,
  shell,
};
