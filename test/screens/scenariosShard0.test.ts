import { describeScenarios } from "./describeScenarios";

describeScenarios(0);
