/**
 * First names that are common among the young here. An age after one of them can suspend, so names
 * that are also words, days or months stand apart: "max 15" and "Jan 15" are no introductions.
 */
export const FIRST_NAME = `(aaron|adam|adèle|adrian|adrien|agathe|alessandro|alessia|alessio|alex|alexander|alexandra|alexandre|alexia|alexis|alice|alicia|alina|aline|alix|amelia|amélie|amina|amine|amir|amy|anaïs|andrea|angela|anna|anouk|anthony|antoine|antonio|arianna|arthur|aurora|axel|
  baptiste|bastien|beatrice|benjamin|bianca|camilla|camille|capucine|carla|célia|céline|charlie|charlotte|chiara|chloé|clara|clément|clémence|daniel|dario|david|davide|diego|dylan|edoardo|elena|elia/s|elif|elin/a|elisa|élise|ella|ellie|éloïse|elsa|emilia|émilie|emily|emma|enzo|ethan|eva|evan|
  fabian|fabio|fatima|federica|federico|felix|filippo|finn|fiona|florian|francesca|francesco|gabriel/e|gaia|giacomo|giada|ginevra|giorgia|giovanni|giulia|giuseppe|greta|hanna/h|harry|hugo|ilaria|inaya|inès|isabella|isla|jacob|jade|jake|james|jana|janis|jasmin/e|jeanne|jessica|joel|johanna|jonas|josh|jules|julia/n|julie/n|juliette|justine|
  katie|kenza|kevin|kylian|lara|larissa|laura|lauren|léa/h|leandro|léna|léo/n|leonardo|léonie|levin|liam|lila|lili|lilly|lilou|lily|lina|linda|lisa|livia|loïc|lola|lorenzo|louane|louis/e/a|luana|luca/s|lucie|lucy|luis/a|luka/s|luna|maël/le|maëlys|maja|manon|manuel|mara|marco|margaux|margot|maria|marie|marine|marta|martina|maryam|mathéo|mathilde|mathis|matilde|matteo|mattia|maxime|maya|megan|mehdi|mélissa|mia|michael|michele|michelle|mila|milo|mohamed|molly|moritz|
  nadia|naomi|nathan|nico/las|nicole|niklas|nils|nina|ninon|noa/h|noé|noémi/e|nolan|nora|océane|oliver|olivia|oscar|paul/a|pauline|pietro|quentin|raphaël|rayan|rebecca|riccardo|robin|romain|romane|romy|ryan|sabrina|sacha|salomé|samuel|sara/h|selina|simon/e|sina|sofia|sophia|sophie|stella|théo|thomas|tim/o|timéo|tobias|tommaso|tyler|valentin/a|vanessa|victor/ia|vittoria|yanis|yannick|yara|yasmin/e|zoé)`;

export const NAME_OR_WORD =
  '(max|ben|tom|sam|jan|jack|will|mark|rose|ambre|lou|pierre|grace|ruby|kim|ali|anne|joe|dan|nick|viola|lia)';
