CREATE TABLE "sentence_claims" (
	"audio_id" uuid NOT NULL,
	"sentence" integer NOT NULL,
	"run_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"due_sec" double precision NOT NULL,
	CONSTRAINT "sentence_claims_audio_id_sentence_pk" PRIMARY KEY("audio_id","sentence")
);
--> statement-breakpoint
CREATE TABLE "spoken_sentences" (
	"audio_id" uuid NOT NULL,
	"sentence" integer NOT NULL,
	"run_id" uuid,
	"bytes" integer NOT NULL,
	"length_sec" double precision NOT NULL,
	"speech_from_sec" double precision NOT NULL,
	"speech_to_sec" double precision NOT NULL,
	CONSTRAINT "spoken_sentences_audio_id_sentence_pk" PRIMARY KEY("audio_id","sentence")
);
--> statement-breakpoint
ALTER TABLE "audios" ADD COLUMN "replaces_id" uuid;--> statement-breakpoint
ALTER TABLE "audios" ADD COLUMN "sentence_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "audios" ADD COLUMN "spoken_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "audios" ADD COLUMN "from_sentence" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "audios" ADD COLUMN "reported_speed" double precision;--> statement-breakpoint
ALTER TABLE "audios" ADD COLUMN "reported_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "audios" ADD COLUMN "backlog_from" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "audios" ADD COLUMN "setbacks" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "served_at_sec" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "priority_until_sec" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "sentence_claims" ADD CONSTRAINT "sentence_claims_audio_id_audios_id_fk" FOREIGN KEY ("audio_id") REFERENCES "public"."audios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spoken_sentences" ADD CONSTRAINT "spoken_sentences_audio_id_audios_id_fk" FOREIGN KEY ("audio_id") REFERENCES "public"."audios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audios_backlog_from_index" ON "audios" USING btree ("backlog_from");--> statement-breakpoint
UPDATE "audios" SET "sentence_count" = (
	SELECT count(DISTINCT mark) FROM "article_texts", regexp_matches("ssml", '<mark name="([^"]+)', 'g') AS mark
	WHERE "article_texts"."article_id" = "audios"."article_id"
);--> statement-breakpoint
-- A finished file stays as it is, and is divided at the frame 0.15 s before each sentence. A frame has 144 bytes at
-- 24,000 Hz. At 22,050 Hz it has 156, and LAME pads 36 frames in every 49 with one more.
WITH "timed" AS (
	SELECT "audios"."id", "audios"."bytes", "duration_sec", "first_sentence" + "place" - 1 AS "sentence",
		("timing" ->> 'startSec')::numeric AS "start_sec", ("timing" ->> 'endSec')::numeric AS "end_sec",
		CASE WHEN abs("segment_sec" - 2.016) < 0.001 THEN 24000 ELSE 22050 END AS "rate"
	FROM "audios" JOIN "audio_parts" ON "audio_id" = "audios"."id" AND "audio_parts"."take" = "audios"."take",
		jsonb_array_elements("sentences") WITH ORDINALITY AS "timings"("timing", "place")
	WHERE "storage_path" IS NOT NULL
), "framed" AS (
	SELECT *, CASE WHEN "sentence" = 0 THEN 0 ELSE floor(("start_sec" - 0.15) * "rate" / 576) END AS "frame" FROM "timed"
), "divided" AS (
	SELECT *, "frame" * 576 / "rate" AS "clip_sec",
		CASE WHEN "rate" = 24000 THEN "frame" * 144 ELSE "frame" * 156 + ceil(("frame" - 1) * 36 / 49) END AS "clip_byte"
	FROM "framed"
)
INSERT INTO "spoken_sentences" ("audio_id", "sentence", "bytes", "length_sec", "speech_from_sec", "speech_to_sec")
SELECT "id", "sentence", coalesce(lead("clip_byte") OVER "in_order", "bytes") - "clip_byte",
	coalesce(lead("clip_sec") OVER "in_order", "duration_sec") - "clip_sec", "start_sec" - "clip_sec", "end_sec" - "clip_sec"
FROM "divided" WINDOW "in_order" AS (PARTITION BY "id" ORDER BY "sentence");--> statement-breakpoint
UPDATE "audios" SET "spoken_count" = "sentence_count" WHERE "storage_path" IS NOT NULL;--> statement-breakpoint
-- Unfinished audio is one encode that cannot be continued. It keeps its reservation and is spoken afresh.
UPDATE "audios" SET "playable" = false, "duration_sec" = 0, "bytes" = 0, "reload_sec" = 0, "backlog_from" = now()
WHERE "storage_path" IS NULL;--> statement-breakpoint
-- An unfinished voice that the listener had moved on from is left, and so owes nothing.
WITH "left_voices" AS (
	SELECT "audios".* FROM "audios" JOIN "articles" ON "articles"."id" = "article_id"
	WHERE "storage_path" IS NULL AND "audio_id" IS DISTINCT FROM "audios"."id"
), "settled" AS (
	UPDATE "audios" SET "charged_sec" = 0, "backlog_from" = NULL WHERE "id" IN (SELECT "id" FROM "left_voices")
)
UPDATE "usage" SET "seconds_synthesized" = "seconds_synthesized" - "refund"
FROM (SELECT "user_id", "charged_period", sum("charged_sec") AS "refund" FROM "left_voices" GROUP BY 1, 2) AS "refunds"
WHERE "usage"."user_id" = "refunds"."user_id" AND "period_start" = "charged_period";--> statement-breakpoint
DO $$ BEGIN
	IF to_regclass('pgboss.job') IS NOT NULL THEN
		DELETE FROM pgboss.job WHERE name IN ('speak-audio', 'give-up-audio');
		INSERT INTO pgboss.job (name, data)
		SELECT 'remove-files', jsonb_build_object('folder', concat_ws('/', 'audio', "user_id", "id", "take"))
		FROM "audios" WHERE "storage_path" IS NULL;
	END IF;
END $$;
