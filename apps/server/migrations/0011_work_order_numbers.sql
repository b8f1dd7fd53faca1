CREATE TABLE "work_order_counters" (
	"org_id" uuid PRIMARY KEY NOT NULL,
	"value" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "number" integer;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "linked_inspection_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "requester" jsonb;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "seen_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "completed_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "work_orders" ADD COLUMN "proof_photo_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
UPDATE "work_orders" SET
	"number" = "numbered"."position",
	"seen_at" = (
		SELECT min(("write" ->> 'at')::timestamptz) FROM jsonb_array_elements("writes") AS "write"
		WHERE "write" ->> 'userId' = "assignee_id"::text AND "write" ->> 'at' > ALL (
			SELECT "assignment" ->> 'at' FROM jsonb_array_elements("writes") AS "assignment"
			WHERE "assignment" ->> 'assigneeId' <> "assignee_id"::text
		)
	),
	"completed_at" = CASE WHEN "status" IN ('completed', 'closed') THEN coalesce((
		SELECT max(("event" ->> 'at')::timestamptz) FROM jsonb_array_elements("events") AS "event"
		WHERE "event" ->> 'toStatus' = 'completed' AND NOT "event" @> '{"hasEffect": false}'
			AND "event" ->> 'at' <= ALL (
				SELECT "closure" ->> 'at' FROM jsonb_array_elements("events") AS "closure"
				WHERE "status" = 'closed' AND "closure" ->> 'toStatus' = 'closed' AND NOT "closure" ? 'hasEffect'
			)
	), "updated_at") END
FROM (
	SELECT "org_id", "id", row_number() OVER (PARTITION BY "org_id" ORDER BY "created_at", "id") AS "position"
	FROM "work_orders"
) AS "numbered"
WHERE ("work_orders"."org_id", "work_orders"."id") = ("numbered"."org_id", "numbered"."id");--> statement-breakpoint
ALTER TABLE "work_orders" ALTER COLUMN "number" SET NOT NULL;--> statement-breakpoint
INSERT INTO "work_order_counters" SELECT "org_id", max("number") FROM "work_orders" GROUP BY "org_id";--> statement-breakpoint
CREATE UNIQUE INDEX "work_orders_number" ON "work_orders" USING btree ("org_id","number");--> statement-breakpoint
CREATE INDEX "work_orders_due" ON "work_orders" USING btree ("org_id","due_at","id");--> statement-breakpoint
CREATE INDEX "work_orders_linked" ON "work_orders" USING gin ("linked_inspection_ids");