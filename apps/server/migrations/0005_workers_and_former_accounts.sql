CREATE TABLE "former_accounts" (
	"subject_hash" text PRIMARY KEY NOT NULL,
	"had_trial" boolean NOT NULL,
	"period_start" timestamp with time zone NOT NULL,
	"seconds_synthesized" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orphaned_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "workers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"voice_ids" text[] NOT NULL,
	"seen_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "revision_marks" integer[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "had_earlier_trial" boolean DEFAULT false NOT NULL;