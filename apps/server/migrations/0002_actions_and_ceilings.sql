CREATE TABLE "card_ceilings" (
	"from" text PRIMARY KEY NOT NULL,
	"rates" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "corporate_actions" (
	"instrument_id" text PRIMARY KEY NOT NULL,
	"items" json NOT NULL,
	"refresh_at" bigint NOT NULL
);
