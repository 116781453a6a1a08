declare module 'osrm-text-instructions' {
  interface Options {
    legIndex?: number;
    legCount?: number;
    formatToken?: (token: string, value: string) => string;
  }

  export default function instructionsFor(version: 'v5'): {
    compile(language: 'en', step: object, options?: Options): string;
    getWayName(language: 'en', step: object): string;
  };
}
