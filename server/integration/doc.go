// Package integration tests and benchmarks the whole server through HTTP, with real PostgreSQL, Redis and SMTP
// connections. Each test creates its own database through TEST_DATABASE_URL and starts its own redis-server.
package integration
