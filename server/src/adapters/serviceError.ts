/** Its code, such as `invalid_client`, is what the operator finds in the log. */
export class ServiceError extends Error {
  constructor(
    service: string,
    readonly code: string | number,
  ) {
    super(`${service} answered ${code}`);
  }
}
