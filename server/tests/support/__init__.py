"""Temporary databases, SMTP sinks and server processes for the tests and the benchmarks."""
