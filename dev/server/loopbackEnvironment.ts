/** Settings that keep a development or test server, and all that it connects to, on loopback. */
export const LOOPBACK_ENVIRONMENT = {
  HTTP_HOST: "127.0.0.1",
  SIP_HOST: "127.0.0.1",
  MEDIA_HOST: "127.0.0.1",
  MEDIA_PROCESS_COUNT: "1",
  ALLOWED_PRIVATE_NETWORKS: "127.0.0.0/8",
  PUSH_ALLOWED_HOSTS: "127.0.0.1",
  MAIL_FROM: "Jackfield <no-reply@jackfield.example>",
}
