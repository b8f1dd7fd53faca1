CREATE INDEX "inspections_area" ON "inspections" USING btree ("org_id","area_id","submitted_at");--> statement-breakpoint
CREATE INDEX "inspections_template" ON "inspections" USING btree ("org_id","template_id","submitted_at");--> statement-breakpoint
CREATE INDEX "inspections_inspector" ON "inspections" USING btree ("org_id","inspector_id","submitted_at");--> statement-breakpoint
CREATE INDEX "inspections_band" ON "inspections" USING btree ("org_id","passed","submitted_at");--> statement-breakpoint
CREATE INDEX "inspections_failing_items" ON "inspections" USING gin ("failing_item_ids") WITH (gin_pending_list_limit=256) WHERE "inspections"."failing_item_ids" <> '{}';