CREATE TABLE "secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"rotation" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"address_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_counters" (
	"subject_hash" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "day_rates" (
	"date" text PRIMARY KEY NOT NULL,
	"rate_date" text NOT NULL,
	"usd_try" double precision NOT NULL,
	"eur_try" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feeds" (
	"source" text PRIMARY KEY NOT NULL,
	"revision" bigint NOT NULL,
	"tracks" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price_index" (
	"month" text PRIMARY KEY NOT NULL,
	"index" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "price_series" (
	"instrument_id" text NOT NULL,
	"kind" text NOT NULL,
	"points" json NOT NULL,
	"premium" double precision,
	"refresh_at" bigint NOT NULL,
	CONSTRAINT "price_series_instrument_id_kind_pk" PRIMARY KEY("instrument_id","kind")
);
--> statement-breakpoint
CREATE TABLE "wanted_stocks" (
	"id" text PRIMARY KEY NOT NULL,
	"asked_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "seller_pages" (
	"seller_id" text NOT NULL,
	"path" text NOT NULL,
	"at" bigint NOT NULL,
	"offers" json NOT NULL,
	CONSTRAINT "seller_pages_seller_id_path_pk" PRIMARY KEY("seller_id","path")
);
--> statement-breakpoint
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
--> statement-breakpoint
CREATE TABLE "sync_checkpoints" (
	"user_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"mark" text NOT NULL,
	"size" integer NOT NULL,
	CONSTRAINT "sync_checkpoints_user_id_revision_pk" PRIMARY KEY("user_id","revision")
);
--> statement-breakpoint
CREATE TABLE "sync_records" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"revision" bigint NOT NULL,
	"version" text NOT NULL,
	"claimed_at" text,
	CONSTRAINT "sync_records_key_user_id_pk" PRIMARY KEY("key","user_id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_checkpoints" ADD CONSTRAINT "sync_checkpoints_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sync_records" ADD CONSTRAINT "sync_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sync_records_by_revision" ON "sync_records" USING btree ("user_id","revision");