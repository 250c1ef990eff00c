export class InsecureContextError extends Error {
  constructor(apiName: string) {
    super(`${apiName} requires a page served over HTTPS or from localhost`);
  }
}
