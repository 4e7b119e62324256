CREATE TABLE "leases" (
	"name" text PRIMARY KEY NOT NULL,
	"holder" text NOT NULL,
	"until" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "source_states" (
	"name" text PRIMARY KEY NOT NULL,
	"failures" integer NOT NULL,
	"problem" text,
	"last_attempt" bigint NOT NULL,
	"last_success" bigint
);
