DROP TABLE "audio_parts" CASCADE;--> statement-breakpoint
ALTER TABLE "audios" DROP COLUMN "take";--> statement-breakpoint
ALTER TABLE "audios" DROP COLUMN "segment_count";--> statement-breakpoint
ALTER TABLE "audios" DROP COLUMN "segment_sec";